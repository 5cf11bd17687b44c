export const GATE_ERRORS = {};
