<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="/mark.svg" />
<title>Tidyround</title>
<div id="root"></div>
<script type="module" src="/main.js"></script>
