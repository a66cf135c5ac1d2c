.preview,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  flex-direction: column;
  isolation: isolate;
}
.panel {
  display: none;
}

/* On a desktop the app runs in a phone-sized frame, with the control panel beside it. */
@media (min-width: 1200px) {
  .preview {
    gap: 40px;
    align-items: center;
    justify-content: center;
    background: #dfe5eb;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    overflow: hidden;
    border: 8px solid #12202b;
    border-radius: 36px;
  }
  .panel {
    display: grid;
    gap: 12px;
    width: 360px;
    max-height: 96vh;
    overflow-y: auto;
    font:
      14px system-ui,
      sans-serif;
    color: #12202b;
  }
}

.panel h2 {
  margin: 0;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  min-width: 0;
  padding: 12px;
  background: #fff;
  border: none;
  border-radius: 12px;
}
.panel legend {
  float: left;
  width: 100%;
  font-weight: 600;
}
.panel label {
  display: flex;
  gap: 6px;
  align-items: center;
}
.panel input[type="number"] {
  width: 76px;
}
.panel ol {
  width: 100%;
  padding-left: 20px;
  margin: 0;
  overflow-wrap: anywhere;
}
