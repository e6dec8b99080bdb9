[data-map-paper] .leaflet-control-scale-line {
  border-color: currentColor;
  background: none;
  color: inherit;
  text-shadow: none;
}

[data-map-paper].leaflet-touch .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

[data-map-paper] .leaflet-bar a {
  border-color: var(--map-edge);
  background: var(--map-control);
  color: var(--map-sign);
}

[data-map-paper] .leaflet-bar a.leaflet-disabled {
  color: var(--map-edge);
}
