.tray-handle {
  position: absolute;
  top: 0;
  width: 100%;
  height: calc(var(--top-inset) - 8px);
}

.tray,
.banner {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
}

.banner {
  inset: var(--top-inset) 10px auto;
}

.tray {
  inset: 0;
  padding: calc(var(--top-inset) + 12px) 10px var(--bottom-inset);
  overflow: auto;
  background: #0b1418f2;
}

.tray p {
  padding: 24px;
  color: #c5d2d7;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 28px #0005;
  font-size: 13px;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification strong {
  display: block;
  font-size: 14px;
}
