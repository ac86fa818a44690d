<!doctype html>
<html lang="en">
  <title>foliate-js</title>
  <script type="module" src="../../../node_modules/foliate-js/view.js"></script>
  <foliate-view style="position: fixed; inset: 0"></foliate-view>
</html>
