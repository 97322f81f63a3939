import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/theme';

const VARIANTS = Object.keys(TEXT_STYLES) as TextVariant[];

function scaleElement(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element);
  const fontSize = parseFloat(style.fontSize);
  const lineHeight = parseFloat(style.lineHeight);
  // Variants that share a line height share their maximum scale.
  const variant = VARIANTS.find((name) => TEXT_STYLES[name].lineHeight === lineHeight);
  if (!variant) return;

  const scale = Math.min(fontScale, MAX_FONT_SCALES[variant]);
  element.style.fontSize = `${fontSize * scale}px`;
  element.style.lineHeight = `${lineHeight * scale}px`;
}

/** Scales text as a phone does. react-native-web ignores font scaling. */
export function emulateFontScale(fontScale: number): void {
  const scaledClassNames = new WeakMap<HTMLElement, string>();

  function scaleChangedElements(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], span')) {
      if (scaledClassNames.get(element) === element.className) continue;
      if (scaledClassNames.has(element))
        Object.assign(element.style, { fontSize: '', lineHeight: '' });
      scaleElement(element, fontScale);
      scaledClassNames.set(element, element.className);
    }
  }

  const options = { subtree: true, childList: true, attributeFilter: ['class'] };
  new MutationObserver(scaleChangedElements).observe(document.body, options);
}
