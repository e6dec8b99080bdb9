// Says why the app cannot start. It runs beside the app, in syntax that old browsers can read.
(function () {
  function explain(problem) {
    document.getElementById("root").style.display = "none";
    document.getElementById(problem).hidden = false;
  }

  // The newest built-in that the app calls: Safari 15.4, Chrome 97, Firefox 104.
  if (!Array.prototype.findLast) return explain("too-old");
  try {
    localStorage.getItem("pulse");
  } catch {
    return explain("no-storage");
  }
  // The bundle's first line sets this. Without it, the bundle did not arrive or could not be read.
  addEventListener("load", function () {
    if (!("__BUNDLE_START_TIME__" in window)) explain("not-started");
  });
})();
