young:
  titles: ["{hero} and the Blinking Shoes", "{hero} Wants Those Shoes", "{hero} and the Dark Tunnel"]
  slots: { adult: Mr. Fontaine, feeling: jealousy, trouble: the blinking shoes, thought: She gets all the good things, step: say the true thing }
  recap:
    premise: "Zuri got shoes that blinked, and {hero}’s did not."
    outcome: "“I wish I had those,” {hero} said, and Zuri stomped for {them}."
    role: "{their} teacher"
  problem:
    scene: { room: playground, pose: stand, mood: sad }
    simple: |
      {hero}’s friend Zuri had new shoes that blinked.
      “Fancy!” said the teacher, {adult}.
      {hero}’s shoes did not do a thing.
      + {they} tapped one, just to be sure.
    rich: |
      {hero}’s friend Zuri came to school in shoes that lit up.
      With each step, the heels blinked red, then blue, then green.
      “Now those are some shoes,” said {adult}, the playground teacher.
      + A whole parade of children followed her around, watching her feet.
      {hero} had asked for that very same kind, and the answer had been no.
      + Until today, {their} own shoes had seemed fine.
      {they} tapped one, but it just went on being brown.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated }
    simple: |
      “Those are baby shoes,” said {hero}.
      Zuri sat down and hid her feet.
      The blinking stopped.
      + But {hero} did not feel one bit better.
    rich: |
      “Look, {hero}, I can make them go fast!” said Zuri.
      “Those are baby shoes, and they hurt my eyes,” {hero} said.
      Zuri’s smile went out first, and then her shoes did.
      + She sat down on the edge of the sandbox and tucked her feet underneath.
      {hero} had thought it would feel better with no blinking.
      + {they} waited for the better feeling to start.
      But now {they} had brown shoes and no one to play with.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s tummy felt as sour as a pickle.
      “{thought},” {they} thought.
      + The wanting would not stop.
    rich: |
      {hero}’s tummy felt as green and sour as a pickle.
      The wanting was so big that it squeezed {their} throat.
      + Zuri also had a bunk bed, and a tooth that was already loose.
      “{thought},” {hero} thought.
      + It was very confusing to be mad at someone for being happy.
      When {they} shut {their} eyes, {they} could still see red, blue and green.
  attempt:
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      “Sorry, I just wish I had some,” said {hero}.
      Then {they} thought of the dark play tunnel.
      “Want to try them in there?”
      + Zuri’s toe gave one small blink.
    rich: |
      {hero} went over to Zuri and tried saying the true thing.
      “They’re not baby shoes, and I’m sorry I said so.”
      “I like them so much that it made me mad.”
      + Zuri nodded, because she had once felt that way about {hero}’s lunch box.
      Then {hero} thought of the big play tunnel, which was dark even at noon.
      + Out here in the sun, those lights were mostly going to waste.
      “I know where they would look the best,” {they} said.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: star }
    simple: |
      The whole tunnel lit up!
      {hero} still wished for those shoes.
      + {adult} peeked in to see the show.
      But Zuri’s lights made the old ones glow, too.
    rich: |
      Inside the tunnel, {hero} clapped a beat and Zuri stomped.
      The walls flashed like a fire truck’s birthday party.
      + {adult} bent down to look in and asked if he needed a ticket.
      {hero} still wished for those shoes, and might go on wishing for a while.
      Then Zuri scooted close and put her feet right next to {hero}’s.
      + “Watch this,” she said, and she banged her heels.
      The old brown shoes turned red, then blue, then green.
older:
  titles: ["{hero} and the Front Page", "{hero} Reads It Twice", "Page Six for {hero}"]
  slots: { adult: Mrs. Achterberg, feeling: jealousy, trouble: the front page, thought: If he’s good then I’m not, step: name one good part }
  recap:
    premise: "Jun’s comic had made the front page, and {hero}’s had not."
    outcome: "{hero} told Jun which part was good, and it stung less than {they} expected."
    role: "{their} teacher"
    slots: { step: give one honest compliment }
  problem:
    scene: { room: classroom, pose: hold, mood: surprised, prop: letter }
    simple: |
      {hero} had drawn for the school paper for years.
      {their} friend Jun had just joined.
      “Jun’s comic goes on the front,” said their teacher, {adult}.
      + {hero}’s was next to the lunch menu.
    rich: |
      {hero} had drawn the comic for the school paper for two years.
      A month ago, {they} had talked {their} friend Jun into joining.
      + {they} had even lent Jun a pen, the good one.
      Now {adult}, who ran the paper, held up the new issue.
      “Our first comic ever to make the front page,” she said, and it was Jun’s.
      + Everyone laughed at it in the right place, including people who never laughed.
      {hero}’s was on page six, under the lunch menu.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: letter }
    simple: |
      “What do you think?” asked Jun.
      “The hands look weird,” said {hero}.
      Jun put his copy face down.
      + He had asked {hero} first of all.
    rich: |
      {hero} went over Jun’s comic like an inspector, hunting for flaws.
      It was sickening how few there were.
      “What do you think?” asked Jun, who had come to {hero} first.
      + He was trying not to smile, and his ears were doing it for him.
      “The hands are kind of weird,” {hero} said, “but people like simple stuff.”
      + It was small and neat, like a paper cut.
      Jun looked at the hands, then turned his copy face down.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      A hot, sour knot sat in {hero}’s chest.
      “{thought},” {they} thought.
      + Drawing had been {their} thing.
    rich: |
      Something hot and sour had lodged just under {hero}’s ribs.
      Each laugh from across the room gave it a twist.
      + {they} had been the one who draws, and there did not seem to be two of that job.
      “{thought},” {they} thought.
      + It was a lonely feeling, because it was not the kind you could tell your best friend.
      The hands were not even weird.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} looked for the part that stung the most.
      It was the last box, which was so good.
      “I’m jealous, and I’m sorry,” {they} told Jun.
      + “How did you think of that?”
    rich: |
      {hero} read the comic again to find out just where it hurt.
      It was the third panel, where no one said a word.
      {they} had always wanted to pull off a pause like that.
      + So the sour feeling was at least pointing at something useful.
      “The hands are fine, I was jealous, and I’m sorry,” {they} told Jun.
      + It felt like handing over {their} wallet.
      “That silent panel is the best thing we’ve ever printed.”
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: crayons }
    simple: |
      “I learned by copying you,” said Jun.
      {hero} still wanted that front page.
      + {they} had an idea for it, too.
      {they} drew a new strip and showed Jun first.
    rich: |
      “That really stung,” said Jun, and he let it sit there a while.
      Then he said he had learned to draw faces by copying {hero}’s.
      + He had a whole folder of them, which he now wished he had not mentioned.
      It still pinched when {adult} pinned the front page to the wall.
      {hero} wanted the next one, and told Jun so.
      + “Come and get it,” said Jun.
      {hero} pulled out a clean sheet and left the third panel silent.
report:
  summaries:
    - "We read a story in which a friend had something that {hero} badly wanted. Putting it down did not help, and telling the friend the truth did."
    - "In today’s story, {hero} felt jealous about {trouble}. The wish did not go away, but {hero} found that there was room for both the wish and the friendship."
  questions:
    - "In the story, why did the hero say something unkind about a thing that was really great?"
    - "What does jealous feel like in your body?"
    - "Is there something that someone else has that you wish for a lot?"
    - "What do you think someone might wish they had of yours?"
  tips:
    - "Let {hero} want something without fixing it or arguing: “You really wish you had that. It’s hard to watch.” You can agree with the wish and still say no."
    - "Tell about a time when you envied a friend and what you did next, so that jealousy becomes something that can be said out loud."
