<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The light tokens of src/styles. -->
    <color name="background">#FFF8F0</color>
    <color name="primary">#C42F14</color>

    <!-- The background of assets/svg/app-icon.svg. -->
    <color name="ic_launcher_background">#C42F14</color>
</resources>
