import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

const MARGIN_PT = 12;

const Faulty = createContext<Set<View> | null>(null);

/** The ref for a field's frame, by which the form finds it while it has an error. */
export function useFaultyField(hasError: boolean): RefObject<View | null> {
  const faulty = useContext(Faulty);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (!hasError || !view) return;
    faulty?.add(view);
    return () => void faulty?.delete(view);
  }, [faulty, hasError]);
  return frame;
}

interface ErrorsInViewProps {
  /** See FormStatus. */
  attempts: number;
  scroller: RefObject<{ scrollTo(place: { y: number }): void } | null>;
  /** The view that holds all of the scroller's content. */
  content: RefObject<View | null>;
  children: ReactNode;
}

/** After each refused save, scrolls to the topmost field that has an error. */
export function ErrorsInView({ attempts, scroller, content, children }: ErrorsInViewProps) {
  const [faulty] = useState(() => new Set<View>());
  useEffect(() => {
    const within = content.current;
    if (!within || faulty.size === 0) return;
    const topOf = (view: View) =>
      new Promise<number>((found) => view.measureLayout(within, (_, top) => found(top)));
    void Promise.all([...faulty].map(topOf)).then((tops) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - MARGIN_PT) }),
    );
  }, [attempts, faulty, scroller, content]);
  return <Faulty value={faulty}>{children}</Faulty>;
}
