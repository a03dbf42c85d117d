@tailwind base;
@tailwind components;
@tailwind utilities;

/* A switch is drawn small, and pressed through this invisible input. */
input[role="switch"] {
  inset: -12px -4px;
  width: calc(100% + 8px);
  height: calc(100% + 24px);
}
