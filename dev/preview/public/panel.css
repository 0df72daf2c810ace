:root {
  color-scheme: dark;
  accent-color: #4ce047;
}

body {
  margin: 0;
  background: #1b1f23;
  color: #f3f4f6;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 10px solid black;
  border-radius: 36px;
  outline: 2px solid #4b5563;
  background: #03130d;
}

iframe.selected {
  outline-color: #4ce047;
}

aside {
  flex: 1 1 300px;
  max-width: 740px;
  max-height: max(100vh - 32px, 588px);
  overflow-y: auto;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 12px;
}

h1 {
  grid-column: 1 / -1;
  margin: 0;
  font-size: 18px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 8px 12px 12px;
  border: 1px solid #4b5563;
  border-radius: 8px;
}

legend {
  padding: 0 4px;
  color: #a7f3d0;
  font-weight: 600;
}

label {
  display: grid;
  grid-template-columns: 100px minmax(0, 1fr);
  align-items: center;
  width: 100%;
}

button,
input,
select {
  box-sizing: border-box;
  min-height: 30px;
  font: inherit;
}

[role='alert'] {
  margin: 0;
  color: #fca5a5;
}
