<!doctype html>
<html lang="en">
  <title>Wendwell</title>
  <p>Returning to Wendwell…</p>
</html>
