#root .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--water);
  outline: none;
}

.city-label span {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--label);
  font-family: var(--font);
  font-size: 11px;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.city-label.is-large span {
  font-size: 14px;
}

.user-position {
  box-sizing: border-box;
  border: 3px solid white;
  border-radius: 50%;
  background: var(--user-position);
  box-shadow: 0 0 0 16px color-mix(in srgb, var(--user-position) 20%, transparent);
}
