const { existsSync } = require("node:fs");

if (!existsSync("server/.venv")) {
  console.error(
    "server/.venv is missing. Install the server's packages first:\n\n" +
      "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock\n",
  );
  process.exit(1);
}
