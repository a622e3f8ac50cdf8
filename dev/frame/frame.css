.workspace {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  color-scheme: light dark;
  background: radial-gradient(circle at 35% 20%, var(--primaryTint), var(--background) 70%);
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  isolation: isolate;
  background: var(--background);
}

/* A phone has no permanent scroll bars, and its multiline input grows with the text. */
.phone * {
  scrollbar-width: none;
}

.phone textarea {
  field-sizing: content;
}

@media (min-width: 800px) {
  .workspace {
    gap: 48px;
  }

  .phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid #1c2536;
    border-radius: 36px;
    box-shadow: 0 24px 60px rgb(11 18 32 / 30%);
  }
}
