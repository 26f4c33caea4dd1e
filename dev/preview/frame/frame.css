.preview-page {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde4e6;
  color: #1a1a1a;
  font:
    15px/21px 'Manrope-Medium',
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border-radius: 44px;
  background: #143f45;
  box-shadow: 0 24px 60px #0f323640;

  &::after {
    content: '';
    position: absolute;
    inset: -10px;
    border: 11px solid #101618;
    border-radius: 54px;
    pointer-events: none;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    clip-path: inset(0 round 44px);
  }

  .status-bar {
    position: absolute;
    inset: 0 0 auto;
    display: flex;
    height: 47px;
    align-items: center;
    gap: 4px;
    padding: 0 30px 0 38px;
    color: #fff;
    pointer-events: none;
  }

  .clock {
    flex: 1;
    font-family: 'Manrope-Bold';
  }

  .icon {
    font: 17px 'MaterialIcons-Regular';
  }

  .home-indicator {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: #101618;
    pointer-events: none;
  }
}

.panel {
  display: grid;
  width: 290px;
  max-height: 100vh;
  gap: 12px;
  overflow-y: auto;

  h1 {
    margin: 0 0 4px;
    color: #143f45;
    font: 22px/28px 'Montserrat-Bold';
  }

  h2 {
    margin: 0;
    font: 15px/20px 'Montserrat-SemiBold';
  }

  section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 12px;
    background: #fff;
  }

  p {
    margin: 0;
    color: #5b6470;
    font-size: 13px;
    line-height: 18px;
  }

  a,
  button {
    padding: 11px;
    border: 0;
    border-radius: 10px;
    background: #e6f0f1;
    color: #143f45;
    font: 15px/22px 'Manrope-SemiBold';
    text-align: center;
    text-decoration: none;
    cursor: pointer;

    &:active {
      opacity: 0.8;
    }
  }

  .primary {
    background: #143f45;
    color: #fff;
  }

  label {
    display: flex;
    min-height: 30px;
    align-items: center;
    justify-content: space-between;
    cursor: pointer;
  }

  input {
    width: 42px;
    height: 24px;
    margin: 0;
    appearance: none;
    border-radius: 12px;
    background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px
      no-repeat #cbd2d9;
    cursor: pointer;
    transition: background 0.15s;

    &:checked {
      background-color: #143f45;
      background-position: right;
    }
  }
}
