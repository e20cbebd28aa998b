# Sourced with $tool and $requirements set. Puts a Python environment with those
# requirements on PATH, making it outside the repository when they change.
venv="${XDG_CACHE_HOME:-$HOME/.cache}/miminare-voice/venv-$requirements"
wanted=$(cat "$tool/requirements.txt" "$tool/requirements-$requirements.txt")
if [ "$wanted" != "$(cat "$venv/installed" 2>/dev/null)" ]; then
  python3 -m venv "$venv"
  "$venv/bin/pip" install --quiet -r "$tool/requirements-$requirements.txt" >&2
  printf '%s\n' "$wanted" >"$venv/installed"
fi
export PATH="$venv/bin:$PATH" PYTHONDONTWRITEBYTECODE=1
