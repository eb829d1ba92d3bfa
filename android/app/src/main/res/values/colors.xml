<resources>
  <color name="accent">#FF6A00</color>
  <color name="background">#000000</color>
</resources>
