<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#070A18</color>
    <color name="primary">#5964DE</color>
</resources>
