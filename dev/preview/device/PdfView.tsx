import type {PDFPageProxy} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, useState, type UIEvent} from 'react';
import type {PdfViewProps} from '../../../src/device/pdfView';

async function loadPages(url: string, closed: AbortSignal): Promise<PDFPageProxy[]> {
  const {GlobalWorkerOptions, getDocument} = await import('pdfjs-dist');
  closed.throwIfAborted();
  GlobalWorkerOptions.workerSrc = workerUrl;
  const loading = getDocument({url, isEvalSupported: false});
  closed.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;
  return Promise.all(Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)));
}

/** Drawn when it first scrolls into view. Its text is its label. */
function Page({page, onError}: {page: PDFPageProxy; onError(): void}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [text, setText] = useState<string>();
  const fail = useEffectEvent(() => page.destroyed || onError());
  const {width, height} = page.getViewport({scale: 1});

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    async function draw() {
      const viewport = page.getViewport({scale: (2 * canvas.clientWidth) / width});
      Object.assign(canvas, {width: viewport.width, height: viewport.height});
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await page.render({canvasContext, viewport}).promise;
      const {items} = await page.getTextContent();
      setText(items.map(item => ('str' in item ? item.str : '')).join(' '));
    }
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        draw().catch(() => fail());
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, width]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-busy={text === undefined}
      aria-label={`PDF page ${page.pageNumber} ${text ?? ''}`}
      style={{aspectRatio: width / height}}
    />
  );
}

export function PdfView({uri, onPage, onError}: PdfViewProps) {
  const [loaded, setLoaded] = useState<{uri: string; pages: PDFPageProxy[]}>();
  const pages = loaded?.uri === uri ? loaded.pages : [];
  const fail = useEffectEvent(onError);
  const show = useEffectEvent((found: PDFPageProxy[]) => {
    setLoaded({uri, pages: found});
    onPage(1, found.length);
  });

  useEffect(() => {
    const closing = new AbortController();
    loadPages(uri, closing.signal).then(
      found => closing.signal.aborted || show(found),
      () => closing.signal.aborted || fail(),
    );
    return () => closing.abort();
  }, [uri]);

  function reportPage({currentTarget: {scrollTop, scrollHeight, clientHeight}}: UIEvent) {
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPage(1 + Math.round(progress * (pages.length - 1)), pages.length);
  }

  return (
    <div className="pdf-pages" tabIndex={0} onScroll={reportPage}>
      {pages.map(page => (
        <Page key={page.pageNumber} page={page} onError={onError} />
      ))}
    </div>
  );
}
