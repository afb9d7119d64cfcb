import { defineBackgroundTask } from "@/device/backgroundLocation";
import { receiveFixes } from "./reconcile";

defineBackgroundTask(receiveFixes);
