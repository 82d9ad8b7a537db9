import { toByteArray as decodeBase64 } from 'base64-js';
import {
  type PDFDocumentLoadingTask,
  type PDFPageProxy,
  VerbosityLevel,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets globalThis.pdfjsWorker, so that pdf.js needs no worker URL, which a bundled page cannot offer.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useState } from 'react';

/** Opens the PDF once, and returns its pages when they are known. */
export function usePdfPages(
  readBase64: () => Promise<string>,
  onError: () => void,
): PDFPageProxy[] | undefined {
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const reportError = useEffectEvent(onError);
  const startLoading = useEffectEvent(async () =>
    getDocument({
      data: decodeBase64(await readBase64()),
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    }),
  );

  useEffect(() => {
    let isMounted = true;
    const taskPromise = startLoading();
    taskPromise.then(loadPages).then(
      (loadedPages) => isMounted && setPages(loadedPages),
      () => isMounted && reportError(),
    );
    return () => {
      isMounted = false;
      taskPromise.then(
        (task) => task.destroy(),
        () => undefined,
      );
    };
  }, []);

  return pages;
}

async function loadPages(task: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await task.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)));
}
