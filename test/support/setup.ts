import { vi } from "vitest";

// The native modules that flows and queries reach outside `services`.
vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("@/config/key-value", () => import("./key-value"));
