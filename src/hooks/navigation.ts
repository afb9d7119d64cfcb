import { router } from "expo-router";

/** From a tab there is nothing to dismiss. */
export const goHome = (): void => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"));

/** After a reload or a deep link there is nothing to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

export const openMission = (id: string): void =>
  router.navigate({ pathname: "/mission/[id]", params: { id } });

export const openStopPage = ({ id, missionId }: { id: string; missionId: string }): void =>
  router.navigate({ pathname: "/stop/[id]", params: { id, missionId } });
