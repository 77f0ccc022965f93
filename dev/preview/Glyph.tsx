import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';

export type GlyphName = keyof typeof glyphs;

export function getGlyphCharacter(name: GlyphName): string {
  return String.fromCodePoint(glyphs[name]);
}

export function Glyph({ name }: { name: GlyphName }) {
  return <span className="glyph" data-character={getGlyphCharacter(name)} aria-hidden />;
}
