.device-viewport {
  position: relative;
  height: 100%;
  overflow: clip;
}

.device-caption {
  position: absolute;
  right: 16px;
  bottom: 6px;
  color: var(--secondary-text);
  font: 12px/16px GeistMono-Medium;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  overflow: clip;
  background: var(--accent);
  box-shadow:
    0 0 0 9px #060608,
    0 0 0 12px light-dark(#3b3b44, #55555f),
    0 28px 64px 4px #1d0b3d59;
  translate: -50% -50%;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.status-bar,
.camera-cutout,
.home-bar {
  position: absolute;
  margin: auto;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 2px 16px 0;
  font: 12px Geist-SemiBold;

  svg {
    height: 0.85em;
  }
  &:has(+ .camera-cutout) {
    padding: 4px 28px 0 44px;
    font-size: 16px;
  }
}

.camera-cutout {
  inset-block: 10px auto;
  inset-inline: 0;
  inline-size: 108px;
  block-size: 30px;
  border-radius: 15px;
  background: #060608;

  [data-platform='android'] & {
    inset-block-start: 14px;
    inline-size: 22px;
    block-size: 22px;
  }
  [data-orientation='landscape'] & {
    writing-mode: vertical-lr;
  }
}

.home-bar {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;

  [data-platform='android'] & {
    width: 108px;
    height: 4px;
    opacity: 0.6;
  }
}

.background-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 16px;
  place-content: center;
  justify-items: center;
  background: light-dark(#f6f6f9b3, #09090bb3);
  backdrop-filter: blur(18px);
  font: 18px SpaceGrotesk-SemiBold;

  img {
    width: 64px;
  }
  button {
    height: 44px;
    padding-inline: 24px;
    border: 0;
    border-radius: 22px;
    background: var(--accent);
    color: white;
    font-size: 15px;
  }
}
