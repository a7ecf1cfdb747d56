COMMON_ADJECTIVE: afraid allergic amazing angry available awesome bad beautiful big black blue bored
  boring bright broken busy careful cheap cold comfortable confident convenient cool crowded curious
  cute dangerous delicious different difficult dirty double easy excellent excited exciting expensive
  famous fantastic fast fine free fresh friendly full funny glad good great green handsome happy hard
  healthy heavy helpful high honest hot huge hungry ill important impossible interested interesting
  kind large late lazy little lonely long loud lucky married necessary nervous new nice noisy old
  older perfect polite popular possible pretty proud quick quiet ready red responsible rich sad safe
  salty scared scary serious short shy sick simple single sleepy slow small smart sorry special spicy
  strange strong sunny sure sweet tall tasty terrible thirsty tired ugly useful warm weak white
  wonderful worried wrong young younger sore smaller bigger larger cheaper local
  private round medium iced
# Compared with -er and -est only.
SHORT_ADJECTIVE: bad big bright busy cheap clean close cold cool cute dark deep dirty early easy fast
  fat fresh funny good great happy hard healthy heavy high hot large light long loud low near new
  nice old pretty quick rich safe short slow small smart soft spicy strong sweet tall thick thin warm
  weak wide young
# Compared with "more" and "most" only.
LONG_ADJECTIVE: beautiful boring careful comfortable convenient crowded dangerous delicious difficult
  efficient exciting expensive famous helpful important interesting popular useful
# "I am boring" for "I am bored".
CAUSE_ADJECTIVE: boring exciting interesting tiring confusing surprising disappointing embarrassing
  frustrating satisfying shocking exhausting annoying depressing worrying relaxing terrifying
# Of a speaker, these are almost always meant as feelings.
FEELING_CAUSE_ADJECTIVE: boring exciting tiring confusing surprising disappointing embarrassing
  frustrating satisfying shocking exhausting depressing
FEELING_ADJECTIVE: bored excited interested tired confused surprised disappointed embarrassed
  frustrated satisfied shocked exhausted annoyed depressed relaxed amazed
# Things that cause a feeling and cannot have one.
EXPERIENCE: movie film book class lecture lesson game show story trip job work news meeting party
  concert experience drama presentation topic subject question result map flight journey match idea
  ending situation instructions rules movies books classes games results
MANNER_ADJECTIVE: good fluent careful perfect beautiful bad quiet clear correct polite easy
