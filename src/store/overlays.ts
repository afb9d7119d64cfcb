// What floats above the screens: one sheet, one question and one toast at a time.
import type { ReactElement } from "react";
import { create } from "zustand";

export interface Answer {
  label: string;
  isDestructive?: boolean;
  isSecondary?: boolean;
}

export interface Question {
  title: string;
  message: string;
  answers: readonly Answer[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question {
  settle(answer: Answer | null): void;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Overlays {
  sheet: ReactElement | null;
  question: OpenQuestion | null;
  toast: (Toast & { serial: number }) | null;
  /** The height of the buttons at the foot of the screen in front, which a toast must not cover. */
  footPt: number;
}

export const useOverlays = create<Overlays>(() => ({ sheet: null, question: null, toast: null, footPt: 0 }));

export const openSheet = (sheet: ReactElement): void => useOverlays.setState({ sheet, toast: null });
export const closeSheet = (): void => useOverlays.setState({ sheet: null });

let serial = 0;
export function showToast(message: string, action?: Toast["action"]): void {
  useOverlays.setState({ toast: { message, action, serial: ++serial } });
}
export const hideToast = (): void => useOverlays.setState({ toast: null });

/** The chosen answer, or null if the driver backed out. */
export function ask(question: Question): Promise<Answer | null> {
  useOverlays.getState().question?.settle(null);
  return new Promise((resolve) => {
    function settle(answer: Answer | null) {
      useOverlays.setState({ question: null });
      resolve(answer);
    }
    useOverlays.setState({ question: { ...question, settle } });
  });
}

export async function confirm({
  title,
  message,
  cancelLabel,
  ...answer
}: Omit<Question, "answers"> & Answer) {
  return (await ask({ title, message, cancelLabel, answers: [answer] })) !== null;
}
