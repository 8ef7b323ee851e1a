.simulator {
  color-scheme: light dark;
  --backdrop: light-dark(#e6e1ec, #0f0e12);
  --surface: light-dark(#ffffff, #26252b);
  --control: light-dark(#f0eef3, #38363f);
  --text: light-dark(#1c1b1f, #e9e5ec);
  --muted: light-dark(#5d5866, #b4aebd);
  --link: light-dark(#0059c7, #6db3ff);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-width: 0;
  height: 100%;
  background: var(--backdrop);
  font:
    14px/1.35 Figtree-Regular,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 32px);
  overflow: clip;
  isolation: isolate;
  border-radius: 40px;
  box-shadow:
    0 0 0 8px #35333b,
    0 24px 60px #0005;
}
.regular .phone::after {
  content: '';
  position: absolute;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 26px;
  border-radius: 13px;
  background: #000;
}
.small .phone {
  width: 320px;
  height: min(568px, 100% - 32px);
  border-radius: 12px;
}
.unframed .phone {
  width: 100%;
  height: 100%;
  border-radius: 0;
  box-shadow: none;
}

.panel {
  box-sizing: border-box;
  width: 330px;
  max-height: calc(100% - 24px);
  padding: 16px 18px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
}
.unframed .panel {
  position: fixed;
  inset: auto 0 0;
  width: auto;
  max-height: 65%;
  border-radius: 20px 20px 0 0;
  box-shadow: 0 -8px 32px #0006;
}
.panel h2 {
  margin: 0;
  font:
    19px PlusJakartaSans-Bold,
    system-ui,
    sans-serif;
}
.panel small,
.panel p {
  width: 100%;
  margin: 0;
  color: var(--muted);
  font:
    13px Figtree-Regular,
    system-ui,
    sans-serif;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 14px 0 0;
  padding: 0;
  border: 0;
}
.panel legend {
  margin-bottom: 6px;
  padding: 0;
  color: light-dark(#8a16d4, #bf80ff);
  font-family: Figtree-SemiBold, system-ui, sans-serif;
}
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 26px;
}
.panel :is(button, select) {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:disabled {
  cursor: progress;
  opacity: 0.7;
}
.panel input {
  width: 18px;
  height: 18px;
  accent-color: #9d23ea;
}

.drawer-toggle {
  position: fixed;
  top: 0;
  height: 24px;
  padding: 0 16px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: #000;
  color: #fff;
  font: inherit;
  font-size: 12px;
}

.scrim {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  background: #0007;
}
.system {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font:
    15px/1.35 system-ui,
    sans-serif;
}
.scrim strong {
  padding: 18px;
  text-align: center;
}
.system :is(button, a) {
  padding: 13px;
  border: 0;
  border-top: 1px solid var(--control);
  background: none;
  color: var(--link);
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.notification {
  position: absolute;
  inset: 44px 10px auto;
  z-index: 2;
  padding: 12px 16px;
  box-shadow: 0 6px 28px #0006;
  pointer-events: none;
}
.notification small {
  color: var(--muted);
}
.prompt {
  width: 270px;
}
.share-sheet {
  align-self: flex-end;
  width: 100%;
  padding-bottom: 20px;
  border-radius: 20px 20px 0 0;
}
.share-sheet img {
  align-self: center;
  width: 140px;
  margin-bottom: 18px;
}
.share-sheet pre {
  max-height: 110px;
  margin: 0 18px 18px;
  overflow: hidden;
  color: var(--muted);
  font-size: 11px;
}
