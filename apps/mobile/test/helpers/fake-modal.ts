import { createElement, useEffect, useEffectEvent } from "react";
import { type ModalProps, Platform } from "react-native";

/** Unlike the mock of React Native's Jest preset, it emits iOS's dismissal event. */
export function FakeModal(props: ModalProps) {
  const emitDismissal = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (!props.visible && Platform.OS === "ios") emitDismissal();
  }, [props.visible]);
  return props.visible ? createElement("Modal", props) : null;
}
