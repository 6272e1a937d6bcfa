.desk {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: clamp(12px, 4vw - 20px, 56px);
  background: #e3e7eb;
  color: #1f2a33;
  font:
    14px/1.35 system-ui,
    sans-serif;
}
.desk > iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #1f2a33;
  border-radius: 32px;
  background: #fff;
  box-shadow: 0 18px 50px #1f2a3340;
}
.desk aside {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 440px;
  height: min(888px, 100vh);
  padding: 12px 0;
  overflow-y: auto;
}
.desk header {
  display: flex;
  align-items: center;
  gap: 10px;
}
.desk h1 {
  margin: 0;
  font-size: 20px;
}
.desk h2 {
  margin: 0;
  font-size: 16px;
}
.desk p {
  margin: 0;
  color: #4b5863;
}
.desk small {
  display: block;
  font-size: 12px;
  font-weight: 400;
  color: #4b5863;
}
.desk section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border: 1px solid #d5dae0;
  border-radius: 8px;
  background: #fff;
}
.desk button,
.desk select,
.desk input[type="text"] {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #87929c;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.desk button:enabled {
  cursor: pointer;
}
.desk button:disabled {
  opacity: 0.5;
}
.desk button[aria-pressed="true"] {
  border-color: #28679f;
  background: #e6eff7;
  box-shadow: inset 0 0 0 1px #28679f;
}
.desk .accounts,
.desk .toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.desk .accounts button {
  text-align: left;
}
.desk .letter {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}
.desk .letter button {
  flex: none;
  border-color: #28679f;
  background: #28679f;
  color: #fff;
  font-weight: 600;
}
.desk .toggle {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: #28679f;
  cursor: pointer;
}
.desk .setting {
  display: grid;
  grid-template-columns: 120px 1fr;
  align-items: center;
}
.desk .steps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;
}
