/** Hermes has no `crypto`, without which uuid throws. */
import { getRandomValues } from "expo-crypto";

globalThis.crypto ??= { getRandomValues };
