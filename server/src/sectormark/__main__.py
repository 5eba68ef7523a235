"""Runs the operator's commands as `python -m sectormark`."""

from sectormark.cli import main

if __name__ == "__main__":
    main(prog_name="sectormark")
