import logoUrl from '../../src/assets/logo.svg';

export function AppIcon({ size }: { size: number }) {
  return <img className="app-icon" src={logoUrl} alt="" style={{ fontSize: size }} />;
}
