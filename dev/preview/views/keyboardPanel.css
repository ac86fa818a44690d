.keyboard-panel {
  position: fixed;
  inset: auto 0 0;
  /* Above react-native-web's modals. */
  z-index: 10000;
  display: grid;
  grid-auto-rows: 15%;
  gap: 3.5%;
  box-sizing: border-box;
  padding: 12px 4px 0;
  background: light-dark(#d3d5db, #2b2b2e);
  color: light-dark(#121216, #f2f2f2);
  font:
    20px Geist-Regular,
    sans-serif;

  div {
    display: flex;
    gap: 6px;
  }
  div:nth-child(2) {
    padding-inline: 5%;
  }
  div:last-child {
    font-size: 15px;
  }
  span {
    display: grid;
    flex: 1;
    place-content: center;
    border-radius: 6px;
    background: light-dark(#ffffff, #69696e);
    box-shadow: 0 1px 0 #0000004d;
  }
  span::before {
    content: attr(data-label);
  }
  span[data-label='space'] {
    flex: 3.2;
  }
  div:nth-child(n + 3) span:is(:first-child, :last-child) {
    flex: 1.55;
    background: light-dark(#aeb3be, #46464a);
  }
}
