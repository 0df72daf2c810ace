<!-- The values of the same tokens in src/utils/theme.ts. -->
<resources>
    <color name="app_background">#03130D</color>
    <color name="app_surface">#0A261C</color>
    <color name="app_header">#064E3B</color>
    <color name="app_primary">#4CE047</color>
</resources>
