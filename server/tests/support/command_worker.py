"""Runs `sectormark` commands for the TypeScript tests, importing the package only once.

Each line of standard input is a JSON array of arguments, and is answered by one line of JSON.
"""

import json
import sys
import traceback

from typer.testing import CliRunner

from sectormark.cli import main

if __name__ == "__main__":
    for line in sys.stdin:
        result = CliRunner().invoke(main, json.loads(line))
        error = None
        if result.exit_code != 0:
            error = result.stderr + "".join(traceback.format_exception(result.exception))
        print(json.dumps({"stdout": result.stdout, "error": error}), flush=True)
