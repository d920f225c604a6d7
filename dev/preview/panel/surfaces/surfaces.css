.stand-ins {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 14px;
}

.stand-in,
.stand-in p {
  margin: 0;
}

.stand-in figcaption {
  margin-bottom: 6px;
  color: #aaaacc;
  font-size: 12px;
}

.stand-in b,
.stand-in small,
.stand-in strong {
  display: block;
  overflow-wrap: anywhere;
}

.stand-in b {
  font-size: 15px;
  font-weight: 600;
}

.stand-in small {
  color: #aaaacc;
  font-size: 12px;
}

.stand-in button {
  padding: 9px 14px;
  border: 1px solid #3a3f63;
  border-radius: 999px;
  background: #050c1a;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.stand-in .end-trip {
  border-color: transparent;
  background: #3a1212;
  color: #ff7a70;
}

.stand-in-screen {
  display: grid;
  gap: 10px;
  padding: 14px;
  border: 1px solid #2a2a4a;
  border-radius: 20px;
  background: #050c1a;
  line-height: 1.35;
}

.stand-in-row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.stand-in-row > p {
  flex: 1;
}

.stand-in-strip {
  display: flex;
  gap: 2px;
  height: 8px;
}

.stand-in-strip > span {
  border-radius: 4px;
}

.widget,
.live-activity {
  flex: 1 1 280px;
}

.lock-widget,
.watch {
  width: 176px;
}

.widget .stand-in-screen {
  background: #16213e;
}

.lock-widget .stand-in-screen {
  padding: 10px 12px;
  background: #2a2a2e;
}

.arrival {
  text-align: right;
}

.watch .stand-in-screen {
  align-content: center;
  min-height: 156px;
  padding: 10px;
  border-width: 5px;
  border-radius: 40px;
  background: #000;
  text-align: center;
}

.watch strong {
  font-size: 30px;
  line-height: 1.15;
}

.car .stand-in-screen {
  position: relative;
  width: max-content;
  padding: 0;
  overflow: hidden;
  zoom: 0.53;
}

.car-card {
  position: absolute;
  bottom: 38px;
  left: 10px;
  max-width: 210px;
  padding: 10px 12px;
  border: 1px solid;
  border-radius: 14px;
  background: #050c1a;
}

.car-buttons {
  position: absolute;
  top: 10px;
  right: 10px;
}

/* A second column where the page has room for the whole car display. */
@media (min-width: 1360px) {
  #panel {
    width: 902px;
  }

  .panel:has(.surfaces) {
    grid-template-columns: 320px 570px;
    grid-template-rows: repeat(8, auto) 1fr;
    row-gap: 0;
    align-items: start;
  }

  .panel:has(.surfaces) > :not(.surfaces) {
    margin-bottom: 12px;
  }

  .surfaces {
    grid-area: 1 / 2 / -1;
  }

  .car .stand-in-screen {
    zoom: 1;
  }
}
