:root {
  --top-inset: 50px;
  --bottom-inset: 22px;
}
