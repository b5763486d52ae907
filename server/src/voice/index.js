export function setUp() {
  return {};
}
