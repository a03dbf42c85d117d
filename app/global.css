@tailwind base;
@tailwind components;

/* The web twins of packages/platform/drawing. They come before the utilities, which must win. */
.plain-box {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  min-width: 0;
  min-height: 0;
}
.plain-tile {
  position: absolute;
  max-width: none;
  object-fit: cover;
}

@tailwind utilities;

/* A switch is drawn small, and pressed through this invisible input. */
input[role="switch"] {
  inset: -12px -4px;
  width: calc(100% + 8px);
  height: calc(100% + 24px);
}
