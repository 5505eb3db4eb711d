import { useCallback, useEffect, useState } from 'react';
import { analyzePoints, type TrackAnalysis } from '../../../domain/track';
import type { Mark } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';

/** 'damaged' content is usable, but some of its points or marks could not be read. */
export type ContentStatus = 'loading' | 'ready' | 'damaged' | 'failed';

/** Reads and analyzes a walk's points after the first render, and keeps `marks` in sync with storage. */
export function useWalkContent(walkId: string) {
  const { walks } = useServices();
  const [status, setStatus] = useState<ContentStatus>('loading');
  const [analysis, setAnalysis] = useState<TrackAnalysis | null>(null);
  const [marks, setMarks] = useState<Mark[]>([]);

  const loadContent = useCallback(() => {
    walks
      .readWalkContent(walkId)
      .then((content) => {
        setAnalysis(analyzePoints(content.points));
        setMarks(content.marks);
        setStatus(content.isDamaged ? 'damaged' : 'ready');
      })
      .catch(() => setStatus('failed'));
  }, [walks, walkId]);

  useEffect(loadContent, [loadContent]);

  async function saveMark(savedMark: Mark): Promise<void> {
    await walks.saveMark(savedMark);
    setMarks((current) => current.map((mark) => (mark.id === savedMark.id ? savedMark : mark)));
  }

  async function deleteMark(deletedMark: Mark): Promise<void> {
    await walks.deleteMark(deletedMark);
    setMarks((current) => current.filter((mark) => mark.id !== deletedMark.id));
  }

  return { status, analysis, marks, loadContent, saveMark, deleteMark };
}
