@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws neither focus rings on fields nor permanent scroll bars. */
#root :is(input, textarea) {
  outline: none;
}
#root * {
  scrollbar-width: none;
}

#simulator {
  display: none;
}

@media (min-width: 1000px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #d8dce3;
  }

  #root,
  #simulator {
    width: 390px;
    height: min(844px, 100% - 32px);
  }

  #root {
    border-radius: 32px;
    box-shadow: 0 20px 50px rgb(17 24 39 / 25%);
  }

  #simulator {
    display: block;
    overflow-y: auto;
    font: 13px Inter-Regular;
    color: #111827;

    & h1 {
      margin: 0 0 12px;
      font: 17px Inter-SemiBold;
    }
    & fieldset {
      display: grid;
      gap: 8px;
      min-width: 0;
      margin: 0 0 12px;
      padding: 14px 16px;
      border: 0;
      border-radius: 16px;
      background: #fff;
    }
    & legend {
      float: left;
      padding: 0;
      font-family: Inter-SemiBold;
    }
    & :is(label, p, form) {
      display: flex;
      align-items: center;
      gap: 10px;
      margin: 0;
    }
    & label {
      justify-content: space-between;
    }
    & :is(button, select, input[name]) {
      padding: 6px 10px;
      border: 1px solid #d1d5db;
      border-radius: 8px;
      background: #fff;
      font: inherit;
    }
    & :is(select, input[name]) {
      box-sizing: border-box;
      width: 230px;
    }
    & pre {
      padding: 8px;
      border-radius: 8px;
      background: #f3f4f6;
      white-space: pre-wrap;
      overflow-wrap: anywhere;
    }
  }
}
