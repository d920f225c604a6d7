#panel {
  display: flex;
  flex: none;
  width: 320px;
  max-height: calc(100vh - 60px);
  overflow-y: auto;
}

#panel:empty::before {
  content: 'Starting the preview…';
  color: #aaaacc;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  width: 100%;
  gap: 12px;
  font-size: 14px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid #2a2a4a;
  border-radius: 16px;
  background: #10162b;
}

.panel h2,
.panel-note {
  margin: 0;
  color: #aaaacc;
  font-size: 12px;
}

.panel h2 {
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #00bfff;
}

.panel label > select,
.panel section > button {
  min-width: 0;
  padding: 7px 10px;
  border: 1px solid #3a3f63;
  border-radius: 10px;
  background: #16213e;
  color: inherit;
  font: inherit;
}

.panel section > button:enabled {
  cursor: pointer;
}

.panel section > button:disabled {
  opacity: 0.5;
}

.panel-notifications {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-left: 20px;
  white-space: pre-line;
}
