ages: any
pages:
  before:
    scene: { room: playground, pose: sit, mood: calm, prop: cat }
    simple: |
      A shy cat hid under Mr. Tam’s porch.
      [interest] {hero} sat near and talked about {interest}.
      [else] {hero} sat near and hummed to it.
      It never came out.
      + But its ears were listening.
    rich: |
      A thin gray cat had moved in under the porch next door to {hero}.
      Mr. Tam, who owned the porch, put out food and said not to reach in.
      + He thought it had probably had a rough time somewhere.
      [interest] So {hero} sat nearby most days and told the cat about {interest}.
      [else] So {hero} sat nearby most days and told the cat the news.
      All {hero} ever saw of it was two green eyes, far back in the dark.
      + Once there had been a sneeze, which {they} counted as a reply.
  talk:
    scene: { pose: sit, mood: worried }
    simple: |
      {hero} wanted to hide, like the porch cat.
      {adult} came near, but not too near.
      “No rush,” said {adult}.
      + {hero} peeked up, just a bit.
    rich: |
      Just then, {hero} would have given a lot for a porch to get under.
      {adult} came over, but stopped a little way off and did not stare.
      “I can see something’s wrong, and you don’t have to come out with it yet.”
      + {hero} recognized the voice, because it was the one {they} used for the cat.
      “It’s about {trouble},” {they} said, very low.
      + That was as far out as {they} could come for now.
      “Okay,” said {adult}, and stayed.
  after:
    scene: { room: playground, pose: sit, mood: calm }
    simple: |
      Later, {hero} sat with Mr. Tam.
      The two of them talked about the {feeling}.
      “But you did not stay hidden,” he said.
      + Under the porch, two ears turned.
    rich: |
      Later on, {hero} helped Mr. Tam carry out the cat’s dish.
      Up on the porch, {hero} explained how big the {feeling} had been.
      + Mr. Tam was good at listening, having had so much practice at keeping still.
      “And you faced it anyway,” he said, “in your own time.”
      Under the boards, something shifted a little closer.
      + Both of them were careful not to look.
  close:
    scene: { room: playground, pose: sit, mood: happy, prop: cat }
    simple: |
      One day, {hero} sat by the porch again.
      Out came one paw, then the whole cat.
      It leaned on {their} shoe.
      + {they} hardly dared to grin.
    rich: |
      One quiet afternoon, {hero} was by the porch, not even talking.
      A gray paw came out into the sun, went back, and came out again.
      The rest of the cat followed, low to the ground and ready to run.
      + It had a notch in one ear, and a white chin that {they} had never seen.
      {hero} knew what that last bit took, and kept very still.
      + It thought things over for what felt like a year.
      Then it sat down on {their} shoe.
