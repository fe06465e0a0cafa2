import { omit, sortBy } from 'es-toolkit';
import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useAnnouncement } from '../ui/announcements';
import type { BannerContent } from '../ui/banner';
import { PartBoundary } from './error-boundaries';
import { useRuntime } from './hooks';
import type { Route } from './routes';

interface NoticeProps extends BannerContent {
  /** The screen that a press opens. That screen does not show the notice. */
  route?: Route;
  /** Called on a press, before `route` opens. */
  onPress?: () => void;
}

export interface ActiveNotice extends NoticeProps {
  id: string;
  sourceIndex: number;
}

const TONES_BY_URGENCY: BannerContent['tone'][] = ['alarm', 'danger', 'caution', 'accent', 'safe', 'neutral'];

const noticeStore = createStore<Record<string, ActiveNotice>>(() => ({}));
const SourceIndexContext = createContext(0);

/** Adds a notice to every `NoticeBar` for as long as it is mounted. */
export function Notice(props: NoticeProps): null {
  const id = useId();
  const sourceIndex = use(SourceIndexContext);
  useAnnouncement(props.title);
  useEffect(() => noticeStore.setState({ [id]: { ...props, id, sourceIndex } }), [id, props, sourceIndex]);
  useEffect(() => () => noticeStore.setState((notices) => omit(notices, [id]), true), [id]);
  return null;
}

/** Mounts every feature's `notices`. Render it once, so that each notice is announced once. */
export function NoticeSources(): ReactNode {
  const sources = useRuntime().features.flatMap(({ notices = [] }) => notices);
  return sources.map((Source, index) => (
    <SourceIndexContext key={index} value={index}>
      <PartBoundary>
        <Source />
      </PartBoundary>
    </SourceIndexContext>
  ));
}

/** Most urgent first. */
export function useNotices(): ActiveNotice[] {
  return sortBy(Object.values(useStore(noticeStore)), [
    ({ tone }) => TONES_BY_URGENCY.indexOf(tone),
    'sourceIndex',
  ]);
}
