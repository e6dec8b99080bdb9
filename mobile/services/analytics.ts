export function reportScreen(_routeName: string): void {}
