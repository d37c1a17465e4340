.picker-scrim {
  display: grid;
  flex: 1;
  place-items: center;
  font: 17px Figtree-SemiBold;

  form {
    box-sizing: border-box;
    width: 288px;
    padding: 24px 24px 12px;
    border-radius: 24px;
    background: var(--card);
    text-align: right;
  }

  label {
    display: grid;
    gap: 16px;
    margin-bottom: 12px;
    font-size: 20px;
    text-align: left;
  }

  input,
  button {
    border: 0;
    border-radius: 12px;
    font: inherit;
    &:focus-visible {
      outline: 2px solid var(--accent);
    }
  }

  input {
    height: 56px;
    padding: 0 16px;
    background: var(--fill);
    color: inherit;
    &::-webkit-calendar-picker-indicator {
      opacity: 0.6;
    }
  }

  button {
    height: 48px;
    padding: 0 16px;
    background: none;
    color: var(--accent);
    cursor: pointer;
    &:active {
      background: var(--fill);
    }
  }
}
