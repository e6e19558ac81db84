<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F0F2F8</color>
    <color name="primary">#4652D0</color>
    <color name="ic_launcher_background">#4652D0</color>
</resources>
