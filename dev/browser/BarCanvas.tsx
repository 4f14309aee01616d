import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BarCanvasProps } from '../../src/platform/services';

// In a browser, Skia's WebAssembly must be loaded before any module imports Skia.
const SkiaBarCanvas = lazy(async () => {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const module = await import('../../src/platform/native/BarCanvas');
  return { default: module.BarCanvas };
});

/** The phone's own chart component, loaded on first use. */
export function BarCanvas(props: BarCanvasProps): ReactElement {
  return (
    <Suspense fallback={<View style={{ width: props.width, height: props.height }} />}>
      <SkiaBarCanvas {...props} />
    </Suspense>
  );
}
