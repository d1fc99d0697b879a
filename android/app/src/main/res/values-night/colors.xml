<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The dark tokens of src/styles. -->
    <color name="background">#17110E</color>
    <color name="primary">#FF7A59</color>
</resources>
