export function PreviewShell() {
  return null;
}
