type Tinted = "primary" | "ai" | "success" | "warning" | "error";
type Plain = "onPrimary" | "background" | "surface" | "raised" | "text" | "muted" | "border" | "stage";

export const palettes: Record<"light" | "dark", Record<Tinted | `${Tinted}Soft` | Plain, string>>;
