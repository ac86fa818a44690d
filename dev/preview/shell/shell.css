* {
  box-sizing: border-box;
  margin: 0;
}

.shell {
  --accent: #8852e0;
  --border: light-dark(#d9d9dd, #2e2e34);
  --card: light-dark(#ffffff, #131317);
  --secondary-text: light-dark(#4d4d56, #a1a1aa);
  --track: light-dark(#ececf1, #26262c);

  display: grid;
  grid-template-columns: 312px minmax(0, 1fr);
  height: 100dvh;
  color: light-dark(#121216, #f2f2f2);
  font:
    14px/18px Geist-Regular,
    BIZUDGothic-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

aside {
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--card);
}

header {
  display: grid;
  grid-template-columns: 42px 1fr;
  column-gap: 12px;
  padding: 18px 20px;

  img {
    grid-row: span 2;
  }
  h1 {
    font: 21px/24px SpaceGrotesk-SemiBold;
  }
  p {
    color: var(--secondary-text);
    font-size: 13px;
  }
}

section {
  display: grid;
  padding: 14px 20px;
  border-top: 1px solid var(--border);

  h2 {
    margin-bottom: 6px;
    color: var(--secondary-text);
    font: 12px/16px GeistMono-Medium;
    letter-spacing: 1.4px;
    text-transform: uppercase;
  }
  button {
    margin-top: 6px;
  }
}

main {
  background: radial-gradient(
    closest-side,
    light-dark(#e4d9f8, #33224f),
    light-dark(#ececf2, #1a1a20)
  );
}

@media (width < 720px) {
  .shell {
    grid-template: 100dvh auto / minmax(0, 1fr);
    height: auto;
  }
  aside {
    order: 1;
  }
}
