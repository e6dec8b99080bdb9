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
