@import '../base.css';

body {
  background: light-dark(#dde1ee, #03050e);
}

.page {
  --height: min(864px, 100dvh - 32px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  height: 100%;
  padding: 0 16px;
}

.phone-frame {
  flex: none;
  box-sizing: border-box;
  width: 410px;
  height: var(--height);
  padding: 10px;
  border-radius: 56px;
  background: light-dark(#12162b, #2a3052);
  box-shadow: 0 24px 60px rgb(14 18 40 / 28%);
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 46px;
  background: var(--background);
}

.panel {
  display: grid;
  flex: 0 1 740px;
  grid-template-columns: minmax(0, 4fr) minmax(0, 3fr);
  gap: 12px;
  max-height: var(--height);
  overflow-y: auto;
  scrollbar-width: thin;
}

@media (max-width: 1100px) {
  .panel {
    flex-basis: 420px;
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 700px) {
  .page {
    padding: 0;
  }

  .panel {
    display: none;
  }

  .phone-frame {
    width: 100%;
    height: 100%;
    padding: 0;
  }

  .phone-frame,
  .phone-frame iframe {
    border-radius: 0;
  }
}
