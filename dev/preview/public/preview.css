@font-face {
  font-family: Figtree-Light;
  src: url(/fonts/Figtree-Light.ttf);
}
@font-face {
  font-family: Figtree-Regular;
  src: url(/fonts/Figtree-Regular.ttf);
}
@font-face {
  font-family: Figtree-Medium;
  src: url(/fonts/Figtree-Medium.ttf);
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url(/fonts/Figtree-SemiBold.ttf);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0a0d1a;
  color-scheme: dark;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* A phone draws no scroll bars, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone, the line break strategies of AppText avoid a last line of one word. */
[dir]:not(textarea) {
  text-wrap-style: pretty;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

#dev-drawer {
  position: fixed;
  z-index: 100000;
  top: 0;
  right: 0;
  color: #dfe6f5;
  font: 13px/18px Figtree-Regular;
}
#dev-drawer summary {
  display: block;
  padding: 0 8px;
  border-bottom-left-radius: 8px;
  background: #0a0d1a;
  font-size: 10px;
  line-height: 14px;
  text-align: right;
  cursor: pointer;
}
#dev-panel {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100vh - 48px);
  padding: 4px 18px 18px;
  overflow-y: auto;
  background: #141a2e;
}
#dev-panel h2 {
  margin: 16px 0 6px;
  color: #9fe3d0;
  font: 11px Figtree-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#dev-panel p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-panel :is(button, select, input) {
  min-width: 0;
  margin: 2px 4px 2px 0;
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: #2a3454;
  color: inherit;
  font: inherit;
}
#dev-panel button {
  cursor: pointer;
}
#dev-panel button:disabled {
  opacity: 0.5;
}
#dev-panel .notification {
  display: grid;
  width: 100%;
  text-align: left;
}
#dev-panel [role='alert'] {
  color: #ffc7bd;
}

.wide {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
}
.wide #app {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #232a42;
  border-radius: 40px;
}
.wide iframe {
  flex: 1;
  border: 0;
}
.wide #dev-drawer {
  position: static;
}
.wide #dev-drawer summary {
  display: none;
}
.wide #dev-panel {
  border-radius: 20px;
}
