.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
  padding-block: 3px;
}

button,
select {
  height: 30px;
  padding-inline: 8px;
  border: 1px solid var(--border);
  border-radius: 9px;
  background: var(--card);
  color: inherit;
  font: 13px Geist-Medium;
  cursor: pointer;

  &:hover {
    border-color: var(--accent);
  }
}

select,
.segments {
  width: 180px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--track);
  font:
    13px/26px Geist-Medium,
    BIZUDGothic-Regular;
  text-align: center;

  label {
    position: relative;
    flex: 1;
    border-radius: 7px;
  }
  label:has(:checked) {
    background: var(--accent);
    color: white;
  }
  input {
    position: absolute;
    inset: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

[role='switch'] {
  width: 34px;
  height: 20px;
  border-radius: 10px;
  background: radial-gradient(circle, white 7.5px, transparent 8.5px) left / 20px no-repeat;
  background-color: light-dark(#b4b4be, #4a4a53);
  appearance: none;
  cursor: pointer;
  transition: background 120ms;

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
